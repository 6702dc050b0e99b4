import { useLayoutEffect } from 'react';
import type { RootScreenProps } from '../../navigation/types';
import { RestoreView } from './components/RestoreView';

export function RestoreBackupScreen({ route, navigation }: RootScreenProps<'RestoreBackup'>) {
  // A restore holds the database, so no other screen could load until it ends.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <RestoreView
      file={route.params.file}
      onFileChange={file => navigation.setParams({ file })}
      onClose={navigation.goBack}
      onRestored={() => navigation.popTo('Tabs', { screen: 'Home' })}
    />
  );
}
