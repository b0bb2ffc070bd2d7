import type {DeviceIdentity} from '../domain/devices/device';
import {decodeBytes, encodeValue} from '../utils/binary/Codec';
import {struct} from '../utils/binary/compositeCodecs';
import {bounded, uint16, uint32} from '../utils/binary/numberCodecs';
import {deviceKindCodec, generationCodec} from './payloads/sectionCodecs';

/** The Bluetooth SIG reserves this company identifier for tests. */
const COMPANY_ID = 0xffff;
const MANUFACTURER_DATA_BYTE_COUNT = 8;

export type AdvertisedIdentity = Pick<
  DeviceIdentity,
  'kind' | 'generation' | 'serial'
>;

const manufacturerDataCodec = struct({
  companyId: bounded(uint16, {min: COMPANY_ID, max: COMPANY_ID}),
  kind: deviceKindCodec,
  generation: generationCodec,
  serial: uint32,
});

export const encodeAdvertisedIdentity = (
  identity: AdvertisedIdentity,
): Uint8Array =>
  encodeValue(
    manufacturerDataCodec,
    {companyId: COMPANY_ID, ...identity},
    MANUFACTURER_DATA_BYTE_COUNT,
  );

/** Returns null when the manufacturer data is not in this layout. */
export const decodeAdvertisedIdentity = (
  manufacturerData: Uint8Array,
): AdvertisedIdentity | null => {
  try {
    const {kind, generation, serial} = decodeBytes(
      manufacturerDataCodec,
      manufacturerData,
    );
    return {kind, generation, serial};
  } catch {
    return null;
  }
};
