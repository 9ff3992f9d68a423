import type { Page, Request } from '@playwright/test';

import type { HttpReply } from '@/dev/ai/gemini-replies';

import { GEMINI_HOST } from './test';

type Step = HttpReply | 'offline' | 'never';

/** Answers in Gemini's place, so that no request of the real client leaves the machine. */
export async function interceptGemini(page: Page) {
  const requests: Request[] = [];
  const script: Step[] = [];

  await page.route(`https://${GEMINI_HOST}/**`, async (route, request) => {
    requests.push(request);
    const step = script.shift() ?? 'offline';
    if (step === 'offline') await route.abort('internetdisconnected');
    else if (step !== 'never') await route.fulfill({ status: step.status, json: step.body });
  });

  /** One step for each request to come. With none left, the connection fails. */
  const reply = (...steps: Step[]) => script.push(...steps);
  return { requests, reply };
}
