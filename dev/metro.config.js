import { getDefaultConfig } from 'expo/metro-config.js';
import path from 'node:path';

const config = getDefaultConfig(import.meta.dirname);
config.watchFolders = [path.dirname(import.meta.dirname)];

export default config;
