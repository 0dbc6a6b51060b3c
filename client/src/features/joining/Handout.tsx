import type { ClassCode, Roster } from '@classroom/contract/joining';
import { type OwnLanguage, ownLanguages } from '@classroom/contract/languages';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { print } from '@/device/print';
import { html, type Markup } from '@/device/print/page';
import { i18nIn, interfaceLanguage, languages } from '@/i18n/languages';
import { useLanguageName } from '@/sync/language';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Ruled } from '@/ui/Sheet';
import { toastError } from '@/ui/toast';
import { CheckboxRow } from '@/ui/toggles';
import { printedQr } from './qr';

async function pageIn(
  language: OwnLanguage,
  { name, schoolName, teachers }: Roster,
  { code, joinLink }: ClassCode,
): Promise<Markup> {
  const i18n = await i18nIn(language);
  return html`<div lang="${language}" dir="${languages[language].direction}" style="text-align:center;break-inside:avoid;break-before:page">
    <p dir="auto">${schoolName}</p>
    <h1 style="font-size:30pt">${i18n._(msg`Join ${name}`)}</h1>
    <p dir="auto">${teachers.map((teacher) => teacher.name).join(', ')}</p>
    <p>${i18n._(msg`See photos and news from class, and message the teacher.`)}</p>
    ${printedQr(language === 'en' ? joinLink : `${joinLink}?lang=${language}`, 85)}
    <h2>${i18n._(msg`Point your phone's camera at this code`)}</h2>
    <p>${i18n._(msg`Or open this address and enter the code. There is nothing to install.`)}</p>
    <p dir="ltr">${joinLink.replace(/\/[^/]+$/, '')}</p>
    <p dir="ltr" style="font:bold 40pt Georgia,serif;letter-spacing:6pt;margin:0;font-variant-numeric:lining-nums">${code}</p>
  </div>`;
}

/** One page for each chosen language. Its QR code opens the app in that language; the English one leaves it to the phone. */
export function HandoutDialog({ roster, code, onClose }: { roster: Roster; code: ClassCode; onClose: () => void }) {
  const { t, i18n } = useLingui();
  const nameOf = useLanguageName();
  const [chosen, setChosen] = useState([interfaceLanguage(i18n.locale)]);

  async function printPages() {
    const pages = await Promise.all(chosen.map((language) => pageIn(language, roster, code)));
    await print(roster.name, html`${pages}`);
    onClose();
  }

  return (
    <Dialog
      title={t`Print a handout`}
      flush
      onClose={onClose}
      actions={
        <Button
          label={t`Print`}
          icon="printer-outline"
          disabled={chosen.length === 0}
          onPress={() => printPages().catch(toastError)}
        />
      }
    >
      <Ruled>
        {ownLanguages.map((language) => (
          <CheckboxRow
            key={language}
            title={nameOf(language)}
            value={chosen.includes(language)}
            onChange={(on) => setChosen(on ? [...chosen, language] : chosen.filter((other) => other !== language))}
          />
        ))}
      </Ruled>
    </Dialog>
  );
}
