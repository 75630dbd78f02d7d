import { useIsFocused } from '@react-navigation/native';
import type { Visibility } from '@tableside/core/api';
import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../../../components/Card';
import { layout } from '../../../../components/layout';
import { PickDialog } from '../../../../components/Select';
import { GuestPreview } from '../../../../ordering/GuestPreview';
import type { EditableMenu } from '../../../../services/menu-editor';
import { PickerPill } from '../PickerPill';
import { previewTimeText } from '../clock-texts';
import { PreviewTimeDialog } from './PreviewTimeDialog';

export interface PreviewProps {
  menu: EditableMenu;
  visibility: Visibility | undefined;
  /** A time on the restaurant's clock; without one, the preview follows the clock. */
  local: string | undefined;
  onLocalChange: (local: string | undefined) => void;
}

interface Props extends PreviewProps {
  title?: ReactNode;
  frameStyle: StyleProp<ViewStyle>;
}

export function Preview({
  menu,
  visibility,
  local,
  onLocalChange,
  title,
  frameStyle,
}: Props) {
  const focused = useIsFocused();
  const [wanted, setWanted] = useState<string>();
  const [picking, setPicking] = useState<'time' | 'language'>();
  const close = () => setPicking(undefined);
  const offered = menu.languages.filter(({ enabled }) => enabled);
  const language = offered.find(({ code }) => code === wanted) ?? offered[0];

  return (
    <>
      <View style={layout.wrap}>
        {title}
        <PickerPill
          label="Preview time"
          value={previewTimeText(local)}
          onPress={() => setPicking('time')}
        />
        <PickerPill
          label="Preview language"
          value={language?.name ?? ''}
          onPress={() => setPicking('language')}
        />
      </View>
      <Card flush testID="guest-preview" style={frameStyle}>
        {focused && (
          <GuestPreview
            at={local && visibility?.at}
            lang={language?.code}
            onLangChange={setWanted}
          />
        )}
      </Card>
      {picking === 'time' && visibility && (
        <PreviewTimeDialog
          shown={visibility}
          slots={menu.timeSlots}
          onChange={onLocalChange}
          onClose={close}
        />
      )}
      {picking === 'language' && (
        <PickDialog
          title="Preview language"
          options={offered.map(({ code, name }) => ({
            value: code,
            label: name,
          }))}
          value={language?.code}
          onChange={setWanted}
          onClose={close}
        />
      )}
    </>
  );
}
