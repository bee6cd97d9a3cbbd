import { STREAMS, type Stream } from '@ankpath/core/contract/common';
import type { TFunction } from 'i18next';
import type { Option } from '../types/option';

export function getStreamOptions(t: TFunction): Option<Stream>[] {
  return STREAMS.map(value => ({ value, label: t(`common.streams.${value}`) }));
}
