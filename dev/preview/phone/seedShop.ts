import type { PlatformServices } from '../../../src/platform/platformServices';
import type { FakeApiServer } from '../../api/FakeApiServer';
import { seedSignedInShop } from '../../api/seedSignedInShop';
import { createDemoShop } from '../../demo/createDemoShop';
import type { SeededShop } from '../launchOptions';
import { saveServerState } from './connectServer';
import { drawProductImage } from './drawProductImage';

export async function seedShop(
  { kind, hasOptionalFeatures, ...access }: SeededShop,
  apiServer: FakeApiServer,
  platformServices: PlatformServices,
): Promise<void> {
  const { files, keyValueStorage } = platformServices;
  await seedSignedInShop({
    ...access,
    platformServices,
    apiServer,
    async seed(ledger, { shop }) {
      if (kind === 'empty') return;
      await createDemoShop(ledger, {
        hasOptionalFeatures,
        writeImage: async (imageName, fileName) =>
          files.writeBytes(
            files.getImagePath(shop.id, fileName),
            await drawProductImage(imageName),
          ),
      });
    },
  });
  await saveServerState(apiServer, keyValueStorage);
}
