import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';
import { shadows } from '../styles/effects';

interface CardProps {
  children: ReactNode;
  className?: string;
}

export function Card({ children, className = '' }: CardProps) {
  return (
    <View className={`rounded-card bg-surface ${className}`} style={shadows.card}>
      {children}
    </View>
  );
}

export function HeroCard({ children, className = '' }: CardProps) {
  return (
    <View className={`rounded-hero bg-surface p-4 ${className}`} style={shadows.hero}>
      {children}
    </View>
  );
}

interface PressableCardProps extends CardProps {
  /** Replaces the card's text for screen readers. */
  label?: string;
  onPress: () => void;
}

export function PressableCard({ children, className = '', label, onPress }: PressableCardProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`rounded-card bg-surface active:opacity-70 ${className}`}
      style={shadows.card}
    >
      {children}
    </Pressable>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card className="px-4">
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color="textMuted"
      className="px-1.5 pt-1"
    >
      {children}
    </Text>
  );
}
