import { Buffer } from 'buffer';
import type { FakeFile } from '../../fakes/fakeDevice';

export function SharedFile({ file }: { file: FakeFile }) {
  const content = Buffer.from(file.bytes);
  const dataUri = `data:application/octet-stream;base64,${content.toString('base64')}`;

  // The fake PDF service stores the HTML that a phone would convert.
  if (file.name.endsWith('.pdf')) {
    return <iframe className="paper" title={file.name} sandbox="" srcDoc={content.toString()} />;
  }
  return (
    <a href={dataUri} download={file.name}>
      {file.name.endsWith('.png') ? (
        <img className="paper" src={dataUri} alt={file.name} />
      ) : (
        file.name
      )}
    </a>
  );
}
