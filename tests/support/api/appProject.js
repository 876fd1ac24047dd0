// Import this first to test in the app's project, the only one that the Auth emulator lets a client sign in to.
import { PROJECT_ID } from '../../../dev/emulatorConfig.js';

process.env.TEST_PROJECT_ID = PROJECT_ID;
