import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { useRef, useState } from 'react';

import { Banner, ConfirmDialog, IconButton, Screen, StackHeader } from '@/components';
import { describeRules } from '@/features/rules';
import type { RootScreenProps } from '@/navigation/routes';

import type { SavedStrategy } from '../savedStrategies';
import { StatusTag } from '../StatusTag';
import { StrategyMenu } from '../StrategyMenu';
import { BasicsSection } from './BasicsSection';
import { EditorActions } from './EditorActions';
import { EditorNotices } from './EditorNotices';
import { EntrySection } from './EntrySection';
import { ExitsSection } from './ExitsSection';
import { FiltersSection } from './FiltersSection';
import { toContent } from './formValues';
import type { UnsavedEdit } from './unsavedEdits';
import { showSaveToast, useEditorSave, type SaveCallback } from './useEditorSave';
import { useStrategyForm } from './useStrategyForm';

interface StrategyEditorProps {
  initialEdit: UnsavedEdit;
  /** Undefined until the first save. */
  saved: SavedStrategy | undefined;
}

export function StrategyEditor({ initialEdit, saved }: StrategyEditorProps) {
  const navigation = useNavigation<RootScreenProps<'StrategyEditor'>['navigation']>();
  const editor = useStrategyForm(initialEdit, saved);
  const { saveForm, isSaving, dialog } = useEditorSave(editor, saved);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const isDeleted = useRef(false);

  usePreventRemove(editor.isDirty, ({ data }) => {
    // A covered editor cannot ask. Its changes stay on the device, and Strategies offers them.
    if (isDeleted.current || !navigation.isFocused()) navigation.dispatch(data.action);
    else setLeaveAction(data.action);
  });

  function saveAndStay(onSaved: SaveCallback): void {
    void saveForm((strategy) => {
      // Gives the screen an address that survives a reload on the web.
      navigation.setParams({ strategyId: editor.id, symbol: undefined, template: undefined });
      onSaved(strategy);
    });
  }

  function saveAndLeave(action: NavigationAction): void {
    setLeaveAction(null);
    void saveForm((strategy) => {
      showSaveToast(strategy);
      navigation.dispatch(action);
    });
  }

  function discardAndLeave(action: NavigationAction): void {
    setLeaveAction(null);
    void editor.removeUnsavedEdit();
    navigation.dispatch(action);
  }

  function leaveAfterDeletion(): void {
    isDeleted.current = true;
    navigation.popTo('Tabs', { screen: 'Strategies' });
  }

  const headerActions = saved && (
    <>
      <StatusTag status={saved.remote?.status ?? 'draft'} />
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setIsMenuOpen(true)} />
    </>
  );

  return (
    <Screen
      header={
        <StackHeader title={saved ? 'Edit strategy' : 'New strategy'} trailing={headerActions} />
      }
      footer={<EditorActions remote={saved?.remote} isSaving={isSaving} onSave={saveAndStay} />}
    >
      <EditorNotices saved={saved} onRetrySave={() => saveAndStay(showSaveToast)} />
      <BasicsSection editor={editor} />
      <EntrySection editor={editor} />
      <FiltersSection editor={editor} />
      <ExitsSection editor={editor} />
      {editor.values.entryGroups.length > 0 && (
        <Banner icon={TextQuote} message={describeRules(toContent(editor.values))} />
      )}
      {dialog}
      {isMenuOpen && saved && (
        <StrategyMenu
          strategy={saved}
          onClose={() => setIsMenuOpen(false)}
          onDeleted={leaveAfterDeletion}
        />
      )}
      {leaveAction && (
        <ConfirmDialog
          isOpen
          title="Save your changes?"
          message="This strategy has changes that aren’t saved yet."
          confirmLabel="Save and leave"
          alternative={{ label: 'Discard changes', onPress: () => discardAndLeave(leaveAction) }}
          cancelLabel="Keep editing"
          onConfirm={() => saveAndLeave(leaveAction)}
          onCancel={() => setLeaveAction(null)}
        />
      )}
    </Screen>
  );
}
