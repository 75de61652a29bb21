import type { RecordKind } from '@roundbook/contract';
import type { Role } from '@roundbook/domain';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/kit';
import type { EditorProps } from '@/components/records/use-record-form';

type CollectionKind = RecordKind | 'Technician' | 'User';

export interface Identified {
  id: string;
}

/** The props of the buttons that archive, restore and delete a record. */
export interface LifecycleProps<Stored> {
  record: Stored;
  onDeleted(): void;
}

/** What the shared list and detail need to know about one kind of record. */
export interface Collection<Summary extends Identified = Identified, Stored extends Summary = Summary> {
  /** Names its endpoints (`listSkills`, `getSkill`) and its routes (`Skills`, `Skill`). */
  kind: CollectionKind;
  /** Names its texts and its count in the set-up's progress. */
  name: `${Lowercase<CollectionKind>}s`;
  icon: IconName;
  /** People get an avatar, and are deactivated rather than archived. */
  isPeople?: boolean;
  creators: readonly Role[];
  titleOf(record: Summary): string;
  /** What stands under the title, in the list and in the detail. */
  Summary(props: { record: Summary }): ReactNode;
  Details(props: { record: Stored }): ReactNode;
  Lifecycle(props: LifecycleProps<Stored>): ReactNode;
  /** A form sheet. Templates have none: they are edited in the builder. */
  Editor?(props: Omit<EditorProps<Stored>, 'onSaved'> & { onSaved?(record: Identified): void }): ReactNode;
}
