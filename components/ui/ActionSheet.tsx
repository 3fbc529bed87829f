import type { ReactElement, ReactNode } from 'react';

import { colors } from '@/constants/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-symbols';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
  /** Set on every action to present them as a single choice. */
  isSelected?: boolean;
}

interface Props {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  actions: readonly SheetAction[];
  /** Shown above the actions. */
  children?: ReactNode;
}

/** Pressing an action calls `onClose`, then the action's `onPress`. */
export function ActionSheet({ actions, children, ...sheetProps }: Props): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {children}
      <RowGroup isRaised>
        {actions.map(({ label, onPress, icon, description, isDestructive, isSelected }, index) => {
          const color = isDestructive ? colors.danger : colors.textPrimary;
          return (
            <Row
              key={index}
              title={label}
              titleColor={color}
              subtitle={description}
              leading={icon && <Icon name={icon} color={color} />}
              hasChevron={false}
              isSelected={isSelected}
              accessibilityLabel={description === undefined ? label : `${label}. ${description}`}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
