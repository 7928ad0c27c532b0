import { buildDesktop, buildPreview } from '../../dev/stack/builds';

export default function buildClients(): void {
  buildDesktop();
  buildPreview();
}
