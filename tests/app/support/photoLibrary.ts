import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { File, Paths } from 'expo-file-system';
import { Image } from 'react-native';
import { mockPhotoNatives } from './native/photos';
import { askServer } from './signUp';

const nativeFiles = jest.requireActual('../../../node_modules/expo-file-system/src/ExpoFileSystem').default;

async function newPhoto() {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(Uint8Array.from(Buffer.from((await askServer('photo')).base64, 'base64')));
  return file;
}

/** Does what the native half of an upload does. */
async function sendFile(url: string, file: File, { fieldName, mimeType, headers }: any) {
  const boundary = randomUUID();
  const head = `Content-Disposition: form-data; name="${fieldName}"; filename="${file.name}"\r\nContent-Type: ${mimeType}`;
  const parts = [`--${boundary}\r\n${head}\r\n\r\n`, file.bytesSync(), `\r\n--${boundary}--\r\n`];
  const { status, data } = await axios.post(url, Buffer.concat(parts.map((part) => Buffer.from(part))), {
    headers: { ...headers, 'content-type': `multipart/form-data; boundary=${boundary}` },
    responseType: 'text',
    validateStatus: null,
  });
  return { status, body: data, headers: {} };
}

/** The next time that the picker opens it gives a real photo, whose upload reaches the server. */
export async function offerPhoto() {
  const { uri } = await newPhoto();
  mockPhotoNatives.launchPicker.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  (jest.spyOn(Image, 'getSize') as jest.SpyInstance).mockResolvedValue({ width: 800, height: 600 });
  jest.spyOn(nativeFiles.FileSystemUploadTask.prototype, 'start').mockImplementation(sendFile as any);
}

/** A photo for a post, uploaded from another phone. Gives its id. */
export async function uploadPostPhoto({ token }: { token: string }, groupId: string): Promise<string> {
  const url = `${process.env.TEST_SERVER_URL}/media?purpose=post&groupId=${groupId}`;
  const options = {
    fieldName: 'file',
    mimeType: 'image/jpeg',
    headers: { authorization: `Bearer ${token}` },
  };
  return JSON.parse((await sendFile(url, await newPhoto(), options)).body).id;
}
