import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

/** A link to an unknown path opens Home. */
export default function NotFoundRoute(): ReactNode {
  useEffect(() => router.dismissTo('/'), []);
  return null;
}
