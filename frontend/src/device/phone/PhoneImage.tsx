import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { ServerImageProps } from '../photos';

/** expo-image's own caches follow `cachePolicy`, whatever the server's headers say. */
export const PhoneImage = (props: ServerImageProps): ReactNode => <Image {...props} />;
