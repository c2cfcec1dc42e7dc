import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { colors, sizes, spacing } from '../../constants/theme.js';
import { Fill } from '../common/layout.js';
import { Touchable } from '../common/Touchable.js';
import { Body, Caption } from '../common/typography.js';
import { DialogFrame } from './DialogFrame.js';

/** `items` are `{ label, onSelect, icon?, description?, disabled?, isDestructive? }`. */
export function MenuDialog({ title, items, onClose }) {
  return (
    <DialogFrame title={title} onClose={onClose}>
      <View>
        {items.map((item) => {
          const { label, icon: Icon, description, disabled, isDestructive } = item;
          const color = isDestructive ? colors.error : colors.text;
          return (
            <Item key={label} disabled={disabled} onPress={() => onClose(item)}>
              {Icon && <Icon size={sizes.icon} color={color} />}
              <Fill>
                <Body $color={color}>{label}</Body>
                {description ? <Caption>{description}</Caption> : null}
              </Fill>
            </Item>
          );
        })}
      </View>
    </DialogFrame>
  );
}

const Item = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: 52px;
  padding: ${spacing.sm}px ${spacing.xs}px;
`;
