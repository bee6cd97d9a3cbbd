import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/errorMessage';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { Spinner } from '../Spinner';

interface InlineQueryStateProps<Data> {
  /** Names the part that is loading or has failed, unless its card or sheet does. */
  label?: string;
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A compact QueryState, for one part of a screen whose other parts stay usable. */
export function InlineQueryState<Data>({
  label,
  query: { data, error, refetch },
  children,
}: InlineQueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (data !== undefined) {
    return children(data);
  }
  const action = { label: t('common.retry'), onPress: refetch };
  const status = error ? (
    <Notice tone="wrong" message={getErrorMessage(error)} action={action} />
  ) : (
    <Spinner />
  );
  return label === undefined ? status : <Field label={label}>{status}</Field>;
}
