import type { ReactNode } from 'react';
import type { OrderIssue } from '@/domain/schemas/order';
import type { Listing } from '@/domain/schemas/security';
import { useOrderText } from '@/hooks/useOrderText';
import { Notice } from '../ui/Notice';

export function IssueNotices({
  issues,
  listing,
}: {
  issues: OrderIssue[];
  listing: Listing;
}): ReactNode {
  const { describeIssue } = useOrderText(listing);
  return issues.map((issue) => (
    <Notice key={issue.field} tone="loss" message={describeIssue(issue)} />
  ));
}
