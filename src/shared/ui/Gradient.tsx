import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../styles/theme';

interface GradientProps {
  children?: ReactNode;
  className?: string;
  style?: ViewStyle;
}

/** A view with the header gradient as its background. */
export function Gradient({ children, className = '', style }: GradientProps) {
  const { colors } = useTheme();
  return (
    <View className={`overflow-hidden ${className}`} style={style}>
      <LinearGradient
        colors={[colors.headerStart, colors.headerEnd]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
