import type { PropsWithChildren, ReactNode } from 'react';

import { Row } from './Row';
import { Text } from './Text';

export function SectionLabel({ children, trailing }: PropsWithChildren<{ trailing?: ReactNode }>) {
  return (
    <Row justify="space-between">
      <Text role="heading" variant="label">
        {children}
      </Text>
      {trailing}
    </Row>
  );
}
