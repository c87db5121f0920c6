import { useState, type PropsWithChildren } from 'react';

import { CollapsibleSection } from '@/components';

interface FormSectionProps extends PropsWithChildren {
  title: string;
  summary: string;
  isInitiallyOpen: boolean;
  hasError: boolean;
}

/** A collapsible section that stays open while it has an error to show. */
export function FormSection({ isInitiallyOpen, hasError, ...props }: FormSectionProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) setIsOpen(true);
  return <CollapsibleSection isOpen={isOpen} onToggle={setIsOpen} {...props} />;
}
