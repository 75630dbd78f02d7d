import { colors } from '@tableside/design';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Notice } from '../../components/Notice';
import { Loading } from '../../components/States';
import { Text } from '../../components/Text';
import { qrPath } from '../../printing/qr-path';
import { usePublicAddress } from '../../services/public-address';

const SIDE = 232;

export function NoAddressNotice() {
  return (
    <Notice
      title="Phones cannot reach this server"
      message="Connect it to the restaurant’s network, or set PUBLIC_URL to its address. Until then there are no QR codes."
    />
  );
}

/** A page of this server as a QR code and a link, at an address that other phones can reach. */
export function LinkQr({ path, label }: { path: string; label: string }) {
  const address = usePublicAddress();
  if (address === undefined) return <Loading />;
  if (address === null) return <NoAddressNotice />;
  const qr = qrPath(address + path);
  return (
    <>
      <View role="img" aria-label={label} style={{ alignSelf: 'center' }}>
        <Svg width={SIDE} height={SIDE} viewBox={qr.viewBox}>
          <Path d={qr.path} fill={colors.ink} />
        </Svg>
      </View>
      <Text variant="secondary" centred selectable>
        {address + path}
      </Text>
    </>
  );
}
