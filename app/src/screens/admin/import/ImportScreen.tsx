import { widths } from '@tableside/design';
import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { useAppNavigation } from '../../../navigation/hooks';
import { ConfirmBar } from './ConfirmBar';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { Introduction } from './Introduction';
import { useMenuImport } from './use-menu-import';

const TITLE = 'Import a menu';

export function ImportScreen() {
  const navigation = useAppNavigation();
  const flow = useMenuImport();
  const { upload, report, confirmation } = flow;
  const openMenu = () =>
    navigation.popTo('StaffTabs', { screen: 'MenuEditor' });

  if (!upload || confirmation.data)
    return (
      <Page key="ends" title={TITLE} onBack={openMenu} maxWidth={widths.cart}>
        {confirmation.data ? (
          <ImportResult report={confirmation.data}>
            <Button label="Open the menu" onPress={openMenu} />
            <Button
              look="outlined"
              label="Import another file"
              onPress={flow.pick}
            />
          </ImportResult>
        ) : (
          <Introduction onPick={flow.pick} />
        )}
      </Page>
    );

  return (
    <Page
      title={TITLE}
      onBack={openMenu}
      footer={report && <ConfirmBar flow={flow} report={report} />}
    >
      <ImportPreview flow={flow} upload={upload} />
    </Page>
  );
}
