import { Share } from 'react-native';

export async function phoneShare(message: string): Promise<void> {
  await Share.share({ message });
}
