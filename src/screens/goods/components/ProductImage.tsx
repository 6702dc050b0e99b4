import { Avatar } from '../../../components';
import { usePlatform } from '../../../context/PlatformContext';
import type { Product } from '../../../domain/masterRecords';
import { useSession } from '../../../hooks/useSession';
import { useImageRevision } from '../../../hooks/useSync';

interface ProductImageProps {
  product: Pick<Product, 'name' | 'imageFileName'>;
  size?: number;
}

export function ProductImage({ product: { name, imageFileName }, size }: ProductImageProps) {
  const { files } = usePlatform();
  const { shop } = useSession();
  const imageRevision = useImageRevision();
  const imageUri = imageFileName && files.getUri(files.getImagePath(shop.id, imageFileName));
  return <Avatar name={name} imageUri={imageUri} retryKey={imageRevision} size={size} />;
}
