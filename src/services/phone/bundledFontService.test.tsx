import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { loadAsync } from 'expo-font';
import { bundledFontService } from './bundledFontService';

jest.mock('expo-font', () => ({ loadAsync: jest.fn() }));

function scriptLocalUri(localUri) {
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri }) });
}

test('registers the four font families', async () => {
  await bundledFontService.registerFonts();

  expect(Object.keys(loadAsync.mock.lastCall[0])).toEqual([
    'Besley-Bold',
    'Figtree-Medium',
    'Figtree-SemiBold',
    'Figtree-Bold',
  ]);
});

test("reads the bytes of the asset's local file", async () => {
  const file = new File(Paths.cache, 'font.ttf');
  await file.write(new Uint8Array([0, 1, 0, 0]));
  scriptLocalUri(file.uri);

  expect([...(await bundledFontService.readFontBytes('Besley-Bold'))]).toEqual([0, 1, 0, 0]);
});

test('rejects when the asset has no local file', async () => {
  scriptLocalUri(null);

  await expect(bundledFontService.readFontBytes('Besley-Bold')).rejects.toThrow('fontFamily=Besley-Bold');
});
