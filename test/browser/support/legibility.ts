/** Runs in the page. Lists what a producer could not read or tap on the screen that is on top. */
export function findIllegible() {
    const top = document.querySelector('dialog[open]') ?? document.querySelector('section:not([hidden])');
    const faults = [];
    const ancestorsOf = element => (element ? [element, ...ancestorsOf(element.parentElement)] : []);
    const channelsOf = color => color.match(/[\d.]+/g).map(Number);
    const isIcon = element => getComputedStyle(element).fontFamily.includes('Feather');

    function luminanceOf(color) {
        const [red, green, blue] = channelsOf(color).map(value =>
            value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
        );
        return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
    }

    function checkInk(element, words) {
        const styles = ancestorsOf(element).map(each => getComputedStyle(each));
        const ground = styles.map(style => style.backgroundColor).find(color => channelsOf(color)[3] !== 0);
        const [light, dark] = [ground, styles[0].color].map(luminanceOf).sort((a, b) => b - a);
        if (parseFloat(styles[0].fontSize) < 18) {
            faults.push(`text of ${styles[0].fontSize}: ${words}`);
        }
        if (light / dark < 7 || styles.some(style => style.opacity !== '1')) {
            faults.push(`low contrast: ${words}`);
        }
    }

    /** Whether a word sticks out of its own box, or of any around it. What scrolls may run on downwards. */
    function sticksOut(word, element) {
        let scrolls = false;
        return ancestorsOf(element).some(ancestor => {
            const box = ancestor.getBoundingClientRect();
            scrolls ||= ['auto', 'scroll'].includes(getComputedStyle(ancestor).overflowY);
            const sideways = word.left < box.left - 1 || word.right > box.right + 1;
            return sideways || (!scrolls && (word.top < box.top - 2 || word.bottom > box.bottom + 2));
        });
    }

    function checkWords(node) {
        for (const {0: word, index} of node.data.matchAll(/[^\s/\u00ad-]+/g)) {
            const range = document.createRange();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const pieces = [...range.getClientRects()].filter(piece => piece.width > 0);
            if (pieces.some(piece => sticksOut(piece, node.parentElement))) {
                faults.push(`clipped: ${word}`);
            } else if (new Set(pieces.map(piece => piece.top)).size > 1) {
                faults.push(`broken across lines: ${word}`);
            }
        }
    }

    const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
        if (node.data.trim() && !isIcon(node.parentElement)) {
            checkInk(node.parentElement, node.data);
            checkWords(node);
        }
    }

    for (const control of top.querySelectorAll('button, input, textarea, a, [role=button], [tabindex="0"]')) {
        const label = control.ariaLabel ?? control.textContent.replace(/[\ue000-\uf8ff]/g, '').trim();
        const {width, height} = control.getBoundingClientRect();
        if (!label) {
            faults.push(`unlabelled control: ${control.outerHTML.slice(0, 120)}`);
        }
        if (Math.min(width, height) < 47.99) {
            faults.push(`target of ${Math.round(width)}x${Math.round(height)}: ${label}`);
        }
        if (control.matches('input, textarea')) {
            checkInk(control, label);
        }
    }

    const scroller = [...top.querySelectorAll('div')].findLast(each => getComputedStyle(each).overflowY === 'auto');
    if (scroller && scroller.clientHeight < window.innerHeight / 3) {
        faults.push(`only ${scroller.clientHeight} dp are left for the page`);
    }
    return {faults, hiddenBelow: (scroller ?? top).scrollHeight - (scroller ?? top).clientHeight};
}
