import { Image } from 'react-native';

import logoSource from '../assets/logo.png';

const LOGO_SIZE = 72;

export function Logo() {
  return <Image source={logoSource} aria-hidden style={{ width: LOGO_SIZE, height: LOGO_SIZE }} />;
}
