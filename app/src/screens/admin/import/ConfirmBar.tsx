import type { ImportReport } from '@tableside/core/api';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { layout, useIsWide } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useErrorText } from '../../../locales/error-text';
import { Progress } from './Progress';
import type { MenuImport } from './use-menu-import';
import { confirmLabel, hasChanges } from './wording';

interface Props {
  flow: MenuImport;
  report: ImportReport;
}

export function ConfirmBar({
  flow: { preview, confirmation, choose, confirm },
  report,
}: Props) {
  const errorText = useErrorText();
  const wide = useIsWide();
  return (
    <>
      {preview.error && (
        <Notice
          kind="error"
          title={errorText(preview.error)}
          action={{ label: 'Try again', onPress: () => choose({}) }}
        />
      )}
      {confirmation.error && (
        <Notice
          kind="error"
          title={errorText(confirmation.error)}
          message="It is safe to try again: importing twice adds nothing twice."
        />
      )}
      <View style={wide ? layout.spread : layout.stack}>
        <View style={wide && layout.fill}>
          {preview.isPending ? (
            <Progress sent={preview.sent} then="Reading the file again…" />
          ) : confirmation.isPending ? (
            <Progress sent={confirmation.sent} then="Importing…" />
          ) : (
            <Text variant="secondary" centred={!wide}>
              {hasChanges(report)
                ? 'Guests see the changes as soon as you import.'
                : 'This would change nothing.'}
            </Text>
          )}
        </View>
        <Button
          size="large"
          label={confirmLabel(report)}
          disabled={!preview.isSuccess || !hasChanges(report)}
          busy={confirmation.isPending}
          onPress={confirm}
        />
      </View>
    </>
  );
}
