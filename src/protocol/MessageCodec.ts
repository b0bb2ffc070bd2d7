import {type Codec, decodeBytes, encodeValue} from '../utils/binary/Codec';
import {encodeFrame, type Frame, MAX_PAYLOAD_LENGTH} from './frame';

export type MessageLayouts<Message extends {type: string}> = {
  [Type in Message['type']]: {
    frameType: number;
    codec: Codec<Extract<Message, {type: Type}>>;
  };
};

/** Converts between frames and the messages of one direction. */
export class MessageCodec<Message extends {type: string}> {
  private readonly layoutList: {frameType: number; codec: Codec<Message>}[];

  constructor(private readonly layouts: MessageLayouts<Message>) {
    this.layoutList = Object.values(layouts);
  }

  getFrameType(type: Message['type']): number {
    return this.layouts[type].frameType;
  }

  /** Returns the complete frame. Throws RangeError for a value that the layout cannot hold. */
  encodeMessage(message: Message): Uint8Array {
    const type: Message['type'] = message.type;
    const {frameType} = this.layouts[type];
    const codec: Codec<Message> = this.layouts[type].codec;
    const payload = encodeValue(codec, message, MAX_PAYLOAD_LENGTH);
    return encodeFrame({type: frameType, payload});
  }

  /** Returns null when no layout of the frame's type accepts the payload. */
  decodeMessage({type, payload}: Frame): Message | null {
    for (const {frameType, codec} of this.layoutList) {
      if (frameType !== type) {
        continue;
      }
      try {
        return decodeBytes(codec, payload);
      } catch (error) {
        if (!(error instanceof RangeError)) {
          throw error;
        }
      }
    }
    return null;
  }
}
