import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

interface CustomAction {
  name: string;
  label: string;
  onAction: () => void;
}

/** Returns the props of a view that a screen reader adjusts with an upward or downward swipe. */
export function useAdjustableProps(
  onAdjust: (direction: 1 | -1) => void,
  customActions: CustomAction[] = [],
): ViewProps {
  const { t } = useTranslation();
  // VoiceOver speaks an action's name when it has no label.
  const actions = [
    { name: 'increment', label: t('common.increase'), onAction: () => onAdjust(1) },
    { name: 'decrement', label: t('common.decrease'), onAction: () => onAdjust(-1) },
    ...customActions,
  ];
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onAction(),
  };
}
