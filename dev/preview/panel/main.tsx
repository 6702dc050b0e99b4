import { createRoot } from 'react-dom/client';
import { Preview } from './Preview';

const container = document.getElementById('preview');
if (container === null) throw new Error('index.html has no element with id="preview"');
createRoot(container).render(<Preview />);
