import { space } from '@tableside/design';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Dialog } from '../../../../components/Dialog';
import { layout } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { previewTimeText } from '../clock-texts';
import { Preview, type PreviewProps } from './Preview';

const PHONE_WIDTH = 340;
const SHORTEST_FRAME = 400;
/** The dialog's title, the two pills and the margins. */
const AROUND_FRAME = 170;

export function PreviewPanel(props: PreviewProps) {
  return (
    <View style={styles.panel}>
      <Preview
        {...props}
        title={
          <Text weight="bold" heading={2} style={styles.title}>
            Guest preview
          </Text>
        }
        frameStyle={layout.fill}
      />
    </View>
  );
}

/** For a window with no room beside the list. */
export function PreviewButton(props: PreviewProps) {
  const [open, setOpen] = useState(false);
  const height = Math.max(
    SHORTEST_FRAME,
    useWindowDimensions().height - AROUND_FRAME,
  );
  return (
    <>
      <Button
        look="outlined"
        icon={Eye}
        label={
          props.local ? `Preview: ${previewTimeText(props.local)}` : 'Preview'
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title="Guest preview" onClose={() => setOpen(false)}>
          <Preview {...props} frameStyle={[styles.dialogFrame, { height }]} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { width: PHONE_WIDTH, gap: space.md, paddingBottom: space.lg },
  title: { flexGrow: 1 },
  dialogFrame: { marginHorizontal: -space.sm },
});
