export class MemoryMailer {
  sent = [];
  failing = false;

  async send(mail) {
    if (this.failing) {
      throw new Error(`550 ${mail.to} is refused`);
    }
    this.sent.push(mail);
  }

  lastTo(address) {
    return this.sent.findLast(mail => mail.to === address);
  }
}

export const linkTokenIn = mail => /token=([\w-]+)/.exec(mail.text)[1];
export const codeIn = mail => /: (\d{6})$/m.exec(mail.text)[1];
