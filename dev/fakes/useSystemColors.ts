import { useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  surface: '#FFFFFF',
  button: '#ECECF0',
  text: '#111114',
  secondaryText: '#5F5F67',
  tint: '#0062CC',
  onTint: '#FFFFFF',
  destructive: '#C9271B',
  success: '#1B7F3B',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  surface: '#2A2A2E',
  button: '#3B3B40',
  text: '#F5F5F7',
  secondaryText: '#B0B0B8',
  tint: '#6CB4FF',
  onTint: '#111114',
  destructive: '#FF8A80',
  success: '#5BD97E',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** Colours of the simulated operating system, which are independent of the app's theme. */
export function useSystemColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
