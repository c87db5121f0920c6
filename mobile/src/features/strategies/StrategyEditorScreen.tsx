import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';

import { createId } from '@/api';
import { EmptyState, ErrorState, Screen, Skeleton, SkeletonGroup, StackHeader } from '@/components';
import type { RootScreenProps } from '@/navigation/routes';
import { radii } from '@/theme';

import { createFormValues, type FormValues } from './editor/formValues';
import { StrategyEditor } from './editor/StrategyEditor';
import { useUnsavedEdits, type UnsavedEdit } from './editor/unsavedEdits';
import { createBaseline } from './editor/useStrategyForm';
import { useStrategies } from './queries';
import { useSavedStrategies } from './savedStrategies';

const SKELETON_HEIGHTS = [46, 46, 220, 50, 50];

export function StrategyEditorScreen({ route }: RootScreenProps<'StrategyEditor'>) {
  const { strategyId, symbol, template } = route.params ?? {};
  const [newId] = useState(createId);
  const id = strategyId ?? newId;
  const newValues = strategyId ? undefined : createFormValues(symbol, template);
  return <EditorLoader key={id} id={id} newValues={newValues} />;
}

/** Opens the editor on its unsaved changes, else on the saved strategy, else on `newValues`. */
function EditorLoader({ id, newValues }: { id: string; newValues: FormValues | undefined }) {
  const { strategies, isLoadingDrafts } = useSavedStrategies();
  const unsavedEdits = useUnsavedEdits();
  const saved = strategies.find((strategy) => strategy.id === id);
  const isLoadingStorage = isLoadingDrafts || unsavedEdits.isPending;
  // Once open, the editor stays open, even if another device deletes the strategy.
  const [initialEdit, setInitialEdit] = useState<UnsavedEdit>();

  if (!initialEdit && !isLoadingStorage) {
    const baseline = saved
      ? createBaseline(saved.content, saved.baseVersion)
      : newValues && { values: newValues, version: null };
    const edit =
      unsavedEdits.records.find((record) => record.id === id) ??
      (baseline && { id, values: baseline.values, baseline });
    if (edit) setInitialEdit(edit);
  }

  if (initialEdit) return <StrategyEditor initialEdit={initialEdit} saved={saved} />;
  return (
    <Screen header={<StackHeader title={newValues ? 'New strategy' : 'Edit strategy'} />}>
      <EditorFallback isLoadingStorage={isLoadingStorage} />
    </Screen>
  );
}

function EditorFallback({ isLoadingStorage }: { isLoadingStorage: boolean }) {
  const navigation = useNavigation<RootScreenProps<'StrategyEditor'>['navigation']>();
  const { error, isFetching, refetch } = useStrategies();
  if (isLoadingStorage || isFetching) {
    return (
      <SkeletonGroup label="Loading strategy">
        {SKELETON_HEIGHTS.map((height, index) => (
          <Skeleton key={index} height={height} radius={radii.lg} />
        ))}
      </SkeletonGroup>
    );
  }
  if (error) {
    return <ErrorState title="Couldn't load this strategy" error={error} onRetry={refetch} />;
  }
  return (
    <EmptyState
      icon={FlaskConical}
      title="This strategy was deleted"
      message="Its past alerts are still in the Alerts tab."
      action={{
        label: 'Open strategies',
        onPress: () => navigation.popTo('Tabs', { screen: 'Strategies' }),
      }}
    />
  );
}
