import Joi from 'joi';
import * as field from '../input/fields';

export const pushToken = field.must(
  field.line('Push token'),
  (token) => /^(Expo(nent)?PushToken\[[^\]\s]+\]|[a-z\d]{8}(-[a-z\d]{4}){3}-[a-z\d]{12})$/i.test(token),
  'That is not an Expo push token.',
);

export const isEndpoint = (token: string): boolean => token.startsWith('https://');

export interface DeviceInput {
  /** A phone's Expo token, or the endpoint of a browser's subscription. */
  token: string;
  /** With an endpoint, and only then. */
  keys?: { p256dh: string; auth: string };
}

const token = field
  .must(
    field.line('Push token', 2000),
    (value) => isEndpoint(value) || !pushToken.validate(value).error,
    "That is not an Expo push token or a browser's https endpoint.",
  )
  .required();
const key = (label: string, bytes: number): Joi.StringSchema =>
  field
    .must(
      field.line(label),
      (value) => /^[\w-]+$/.test(value) && value.length === Math.ceil((bytes * 4) / 3),
      `{#label} must be ${bytes} bytes, in base64url.`,
    )
    .required();

export const deviceInput = Joi.object<DeviceInput>({
  token,
  keys: Joi.object({ p256dh: key('Public key', 65), auth: key('Auth secret', 16) }),
}).custom((device: DeviceInput, helpers) =>
  isEndpoint(device.token) === Boolean(device.keys)
    ? device
    : helpers.message({ custom: "Send keys with a browser's endpoint, and only then." }),
);

export const releaseInput = Joi.object<{ token: string }>({ token });
