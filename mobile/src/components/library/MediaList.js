import { SectionList } from 'react-native';
import { styled } from 'styled-components/native';
import { spacing } from '../../constants/theme.js';
import { FILL_STYLE } from '../common/layout.js';
import { Caption, SectionHeading } from '../common/typography.js';
import { MediaRow } from './MediaRow.js';

/** `sections` are `{ title, emptyText, data }`, where `data` holds media items. */
export function MediaList({ sections }) {
  return (
    <SectionList
      sections={sections}
      renderItem={renderItem}
      renderSectionHeader={renderHeader}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      style={FILL_STYLE}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}

function renderItem({ item }) {
  return (
    <Cell>
      <MediaRow item={item} />
    </Cell>
  );
}

function renderHeader({ section }) {
  return (
    <Header>
      <SectionHeading>{section.title}</SectionHeading>
      {section.data.length === 0 && <Caption>{section.emptyText}</Caption>}
    </Header>
  );
}

const CONTENT_STYLE = { paddingHorizontal: spacing.md, paddingBottom: spacing.sm };

const Cell = styled.View`
  padding-bottom: ${spacing.sm}px;
`;

const Header = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.gap}px 0;
`;
