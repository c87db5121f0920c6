import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';

import { Banner } from '@/components';

import { useUnsavedEdits } from '../editor/unsavedEdits';

/** Offers the changes of an editor that was open when the app closed or the session ended. */
export function UnsavedEditNotices() {
  const navigation = useNavigation();
  return useUnsavedEdits().records.map(({ id, values }) => (
    <Banner
      key={id}
      tone="selection"
      icon={PencilLine}
      message={`You have unsaved changes to “${values.name.trim() || 'New strategy'}”.`}
      action={{
        label: 'Continue',
        onPress: () => navigation.navigate('StrategyEditor', { strategyId: id }),
      }}
    />
  ));
}
