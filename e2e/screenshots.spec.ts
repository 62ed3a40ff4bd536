import { test } from './fixtures';
import { GALLERY } from './gallery/gallery';
import { openGalleryState } from './gallery/gallery-state';

GALLERY.forEach((state, stateIndex) => {
  test(`captures ${state.name}`, async ({ app }, { project }) => {
    await openGalleryState(app, state);

    const fileName = `${String(stateIndex + 1).padStart(3, '0')}-${state.name}.png`;
    await app.page.screenshot({ path: `screenshots/${project.name}/${fileName}` });
  });
});
