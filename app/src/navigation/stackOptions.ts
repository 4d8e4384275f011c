import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { fonts, typography } from '../ui/tokens';

export const stackOptions: NativeStackNavigationOptions = {
  headerTitleStyle: { fontFamily: fonts.bold, fontSize: typography.heading.fontSize },
  headerTitleAlign: 'center',
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
};
