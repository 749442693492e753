import Joi from 'joi';
import * as field from '../input/fields';

export const pushToken = field.must(
  field.line('Push token'),
  (token) => /^(Expo(nent)?PushToken\[[^\]\s]+\]|[a-z\d]{8}(-[a-z\d]{4}){3}-[a-z\d]{12})$/i.test(token),
  'That is not an Expo push token.',
);

export const deviceInput = Joi.object<{ token: string }>({ token: pushToken.required() });
