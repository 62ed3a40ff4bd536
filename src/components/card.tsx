import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Box, Text } from './primitives';

export const CARD_PROPS = {
  backgroundColor: 'surface',
  borderColor: 'border',
  borderWidth: 1,
  borderRadius: 'card',
} as const;

interface CardProps {
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Card({ title, accessory, children }: CardProps): ReactElement {
  return (
    <Box {...CARD_PROPS} padding="l" gap="s">
      {title !== undefined && (
        <Box
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          columnGap="s"
        >
          <Text role="heading" variant="label">
            {title}
          </Text>
          {typeof accessory === 'string' ? (
            <Text variant="sectionLabel">{accessory}</Text>
          ) : (
            accessory
          )}
        </Box>
      )}
      {children}
    </Box>
  );
}

export function Divider(): ReactElement {
  return <Box height={1} backgroundColor="border" />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box {...CARD_PROPS} overflow="hidden">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Box>
  );
}

interface RowGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list that looks like a `RowGroup`. */
export function RowGroupCell({ isFirst, isLast, children }: RowGroupCellProps): ReactElement {
  const topRadius = isFirst ? 'card' : 'none';
  const bottomRadius = isLast ? 'card' : 'none';
  return (
    <Box
      {...CARD_PROPS}
      overflow="hidden"
      borderTopWidth={isFirst ? 1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {children}
    </Box>
  );
}
