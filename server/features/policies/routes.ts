import {getContact, openPolicyPage} from '@stridekin/core/api/personalData';
import {POLICIES} from '@stridekin/core/policies/policies';
import type {FastifyInstance} from 'fastify';
import {html, page} from '../../http/html';
import {route} from '../../http/route';

export default async function policyRoutes(app: FastifyInstance) {
  const email = app.settings.contactEmail;

  route(app, getContact, async () => ({email}));

  route(app, openPolicyPage, async ({params}) => {
    const {title, summary, sections} = POLICIES[params.name];
    const parts = sections.map(
      ({heading, points}) =>
        html`<h2 style="font-size:18px">${heading}</h2>
          ${points.map(point => html`<p>${point}</p>`)}`,
    );
    return page(
      title,
      html`<p>${summary}</p>
        ${parts}
        <p>Questions? Write to ${email}.</p>`,
    );
  });
}
