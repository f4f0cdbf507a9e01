import {milkNoteXml} from '../../src/demo/nfeXml';
import {load} from './imports';
import {addIssuer, authorise, newDraft, noteFor} from './issuance';

export const MONTH = '2026-12';

/** A signed-in producer with one of everything in `MONTH`, an authorised invoice of their own and a pending one. */
export async function addFullAccount(server, cooperative, {name, liters}) {
    const producer = await addIssuer(server, cooperative, {name});
    const {taxId} = producer;
    const date = `${MONTH}-31`;
    const milk = {liters, pricePerLiter: 2};
    const issuer = {taxId: '11222333000181', name: 'Cooperativa Exemplo'};
    const note = milkNoteXml({issuer, recipient: {taxId, name}, number: liters, issuedAt: date, ...milk});
    await load(cooperative, {
        deliveries: [{taxId, date, shift: 'morning', liters}],
        statements: [{taxId, month: MONTH, ...milk, closed: true, pdf: btoa(`%PDF-1.4 \0\xff ${name}`)}],
        discounts: [{taxId, month: MONTH, label: `Frete de ${name}`, amount: 10}],
        purchases: [{taxId, number: '1', date, items: [{name: `Sal de ${name}`, qty: 1, unit: 'sc', unitPrice: 5}]}],
        nfe: [Buffer.from(note.xml).toString('base64')],
    });
    const sold = (await producer.post('/invoice-drafts/send', newDraft())).body;
    await authorise(cooperative, sold.id, (await noteFor(cooperative, sold.id)).xml);
    const pending = (await producer.post('/invoice-drafts/send', newDraft())).body;
    return {...producer, name, liters, note, pending};
}

/** All that a phone would save, by key. */
export async function everythingOf(producer) {
    const [have, data] = [{}, {}];
    let page;
    do {
        page = (await producer.post('/sync', {have})).body;
        for (const part of page.parts) {
            have[part.key] = part.hash;
            data[part.key] = part.data;
        }
    } while (page.more);
    return data;
}

export function filePathsIn(data) {
    return [...new Set(JSON.stringify(data).match(/\/files\/[^"]+/g))];
}
