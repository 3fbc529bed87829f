import type { Page } from '@playwright/test';

const PARAGRAPHS = [
  'The cell is the smallest unit of life. The plasma membrane is a thin barrier that separates the interior of a cell from its surroundings. The cytoplasm is the fluid that fills the cell and holds its organelles. The nucleus is the organelle that stores the genetic material of the cell. Inside it, the nucleolus assembles the parts of ribosomes.',
  'Ribosomes are small structures that build proteins from amino acids. The endoplasmic reticulum is a network of membranes that folds new proteins and makes lipids. The Golgi apparatus is the organelle that sorts and packages proteins before they leave the cell. Lysosomes are sacs of enzymes that break down worn parts of the cell.',
  'Mitochondria are organelles that release energy from sugar. The process that releases this energy is called cellular respiration. Plant cells also contain chloroplasts. Photosynthesis is the process by which plants use light to make sugar from water and carbon dioxide. Chlorophyll is the green pigment that absorbs the light.',
  'Substances cross the membrane in several ways. Diffusion is the movement of particles from a region of high concentration to a region of low concentration. Osmosis is the movement of water across a membrane. Moving a substance against its gradient with the help of energy is called active transport. Endocytosis is the process by which a cell takes in large particles.',
  'Cells reproduce by dividing. Mitosis is a type of division that produces two identical cells. Meiosis is a type of division that produces four cells with half as many chromosomes. The period of growth between two divisions is called interphase. Apoptosis is the programmed death of a cell that is damaged or no longer needed.',
  'A tissue is a group of similar cells that work together on one task. An organ is a structure in which several tissues combine. Stem cells are unspecialised cells that can develop into many other kinds of cell. The process by which they become specialised is called differentiation.',
];

/** About 2,000 characters of expository prose. */
export const SAMPLE_NOTE = ['Cell Biology', ...PARAGRAPHS].join('\n\n');

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Prints the sample note with Chromium, as a PDF with two chapters of three pages and as a photo. */
export async function createSampleFiles(
  page: Page,
): Promise<{ pdf: PickedFile; photo: PickedFile }> {
  const printPage = await page.context().newPage();
  const headings = ['<h1>Inside the cell</h1>', '', '', '<h1>Transport and division</h1>'];
  const pages = PARAGRAPHS.map((text, index) => `${headings[index] ?? ''}<p>${text}</p>`);
  await printPage.setViewportSize({ width: 1500, height: 2000 });
  await printPage.setContent(`<meta name="viewport" content="width=1500">
    <style>body { margin: 80px; font: 32px/1.4 serif; background: #f6f1e7 }
    p { break-after: page }</style>${pages.join('')}`);
  const pdf = await printPage.pdf({ outline: true, tagged: true });
  const photo = await printPage.screenshot({ type: 'jpeg' });
  await printPage.close();
  return {
    pdf: { name: 'Cell Biology.pdf', mimeType: 'application/pdf', buffer: pdf },
    photo: { name: 'page.jpg', mimeType: 'image/jpeg', buffer: photo },
  };
}

/** Presses a button that opens a system picker, and picks `files`. */
export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: PickedFile[],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles(files);
}
