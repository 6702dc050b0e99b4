const MAC_ADDRESS = '00:11:62:0a:1b:2c';

const STATUS_CODES = {
  ready: '200 OK',
  outOfPaper: '410 Out of paper',
  coverOpen: '420 Cover open',
};

export type CloudPrinterCondition = keyof typeof STATUS_CODES;

interface PollAnswer {
  jobReady: boolean;
  mediaTypes?: string[];
  jobToken?: string;
}

async function sendRequest(url: string, request?: RequestInit): Promise<Response> {
  const response = await fetch(url, request);
  if (!response.ok) throw new Error(`CloudPRNT request failed, status=${response.status}`);
  return response;
}

/** One cycle of a CloudPRNT printer. Resolves the PNG that it printed, or null with no job. */
export async function pollAsCloudPrinter(
  serverUrl: string,
  condition: CloudPrinterCondition,
): Promise<Uint8Array | null> {
  const poll = await sendRequest(serverUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      printerMAC: MAC_ADDRESS,
      statusCode: encodeURIComponent(STATUS_CODES[condition]),
      printingInProgress: false,
    }),
  });
  const { jobReady, mediaTypes, jobToken = '' } = (await poll.json()) as PollAnswer;
  if (!jobReady || condition !== 'ready') return null;
  if (!mediaTypes?.includes('image/png')) throw new Error(`Unsupported mediaTypes=${mediaTypes}`);

  const jobUrl = `${serverUrl}?mac=${encodeURIComponent(MAC_ADDRESS)}&token=${jobToken}`;
  const download = await sendRequest(`${jobUrl}&type=image%2Fpng`);
  const png = new Uint8Array(await download.arrayBuffer());
  await sendRequest(`${jobUrl}&code=200%20OK`, { method: 'DELETE' });
  return png;
}
