import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export function NotFoundScreen(): ReactElement {
  return <Redirect href="/" />;
}
