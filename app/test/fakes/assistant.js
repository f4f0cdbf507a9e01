/** A canned assistant: `ask(text)` gives a fixed answer, or fails as a lost connection does while `offline` is set. */
export function cannedAssistant(answers) {
    const assistant = {
        offline: false,
        async ask(text) {
            if (assistant.offline) {
                throw new TypeError('Network request failed');
            }
            return answers[text] ?? "I don't have that record";
        },
        /** Answers the phone in the server's place. */
        standInOn(link) {
            const path = '/assistant/ask';
            const respond = ({reply, cut}) =>
                assistant.ask(link.requests.findLast(request => request.path === path).body.text).then(answer => {
                    const body = Buffer.from(JSON.stringify({answer, language: 'en'}));
                    reply({status: 200, headers: {'content-type': 'application/json'}, body});
                }, cut);
            link.fail(respond, {path});
        },
    };
    return assistant;
}
