import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { ROUTE_OUTPUTS, ROUTE_SOURCES } from '../../constants/routing.js';
import { colors, padColors, sizes, spacing } from '../../constants/theme.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { Dot, Row } from '../common/layout.js';
import { ScrollContent } from '../common/ScrollContent.js';
import { Caption, Small } from '../common/typography.js';
import { CLICK_LOCK_REASON, RouteCell } from './RouteCell.js';

/** Sources against outputs. The output names sit above the scroll view, so they stay in sight. */
export function RoutingMatrix() {
  const { isTablet } = useLayoutSize();
  return (
    <>
      <HeadingRow aria-hidden>
        <SourceColumn />
        {ROUTE_OUTPUTS.map(({ id, name, narrowName = name }) => (
          <OutputColumn key={id}>
            <OutputName $isCentered $color={colors.accent} allowFontScaling={false}>
              {isTablet ? name : narrowName}
            </OutputName>
          </OutputColumn>
        ))}
      </HeadingRow>
      <ScrollContent>
        <View>
          {ROUTE_SOURCES.map((source) => (
            <SourceRow key={source.id}>
              <SourceColumn>
                <Dot $color={padColors[source.id] ?? colors.textMuted} />
                <SourceName>{source.name}</SourceName>
              </SourceColumn>
              {ROUTE_OUTPUTS.map((output) => (
                <OutputColumn key={output.id}>
                  <RouteCell parameterId={`module.route.${source.id}.${output.id}`} />
                </OutputColumn>
              ))}
            </SourceRow>
          ))}
        </View>
        <Caption>{CLICK_LOCK_REASON}</Caption>
        <Caption>
          “Backing track” is the module’s input for your phone’s audio. The Bluetooth link itself
          carries no sound.
        </Caption>
      </ScrollContent>
    </>
  );
}

const HeadingRow = styled.View`
  flex-direction: row;
  align-items: center;
  align-self: center;
  width: 100%;
  max-width: ${sizes.column}px;
  padding: 0 ${spacing.md}px ${spacing.sm}px;
`;

const SourceRow = styled.View`
  flex-direction: row;
  padding: 2px 0;
  border-top-width: 1px;
  border-top-color: ${colors.border};
`;

const SourceColumn = styled(Row)`
  flex: 1.8;
`;

const OutputColumn = styled.View`
  flex: 1;
  align-items: center;
`;

const SourceName = styled(Small)`
  flex: 1;
`;

const OutputName = styled(Small)`
  font-size: 11px;
  line-height: 14px;
`;
