import Joi from 'joi';
import type { Endpoints } from '../api/endpoint';
import * as field from '../input/fields';

const deviceInput = Joi.object<{ token: string }>({
  token: field
    .must(
      field.line('Push token'),
      (token) => /^(Expo(nent)?PushToken\[[^\]\s]+\]|[a-z\d]{8}(-[a-z\d]{4}){3}-[a-z\d]{12})$/i.test(token),
      'That is not an Expo push token.',
    )
    .required(),
});

export const deliveryContract = {
  'POST /me/devices': { summary: 'Send my notifications to this device', body: deviceInput },
  'POST /devices/release': { summary: 'Stop sending notifications to this device', body: deviceInput },
} as const satisfies Endpoints;
