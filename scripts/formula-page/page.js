// Runs inside the formula's web view. The app typesets; this page shows the result and fits it.

const sheet = document.getElementById('sheet');
const FIT_STEPS = 6;
let drawing;
let fontsLoaded = false;
let lastReport;

function report(message) {
  const text = JSON.stringify(message);
  if (text === lastReport) return;
  lastReport = text;
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

/** KaTeX would wrap after any + or ≤. Joins its runs so that only \allowbreak and \\ part them. */
function joinRuns() {
  let piece;
  for (const run of sheet.querySelectorAll('.katex-html > *')) {
    if (run.classList.contains('katex-newline')) {
      piece = undefined;
      continue;
    }
    if (!piece) {
      piece = document.createElement('span');
      piece.className = 'piece';
      run.before(piece);
    }
    piece.append(run);
    if (run.querySelector(':scope > .allowbreak')) piece = undefined;
  }
}

function fit() {
  const { width, height } = document.body.getBoundingClientRect();
  if (!drawing || !fontsLoaded || width === 0) return;
  const maxHeight = drawing.fill ? height : drawing.maxHeight || Infinity;
  // Laid out wider and then shrunk, so that a smaller formula also wraps less.
  const heightAt = (scale) => {
    sheet.style.width = `${width / scale}px`;
    return sheet.offsetHeight * scale;
  };

  heightAt(1);
  const widest = Math.max(...[...sheet.querySelectorAll('.piece')].map((piece) => piece.offsetWidth + 1));
  let scale = Math.min(1, width / Math.max(widest, 1));
  if (heightAt(scale) > maxHeight) {
    let tooLarge = scale;
    scale *= maxHeight / heightAt(scale);
    for (let step = 0; step < FIT_STEPS && scale > 0; step++) {
      const middle = (scale + tooLarge) / 2;
      if (heightAt(middle) > maxHeight) tooLarge = middle;
      else scale = middle;
    }
  }

  const drawnHeight = heightAt(scale);
  const top = drawing.fill ? (height - drawnHeight) / 2 : 0;
  sheet.style.transform = `translateY(${top}px) scale(${scale})`;
  sheet.style.visibility = 'visible';
  report({ height: drawing.fill ? 0 : Math.ceil(drawnHeight) });
}

window.draw = (next) => {
  if (!drawing || drawing.html !== next.html) {
    sheet.innerHTML = next.html;
    joinRuns();
  }
  drawing = next;
  sheet.style.fontSize = `${next.fontSize}px`;
  sheet.style.textAlign = next.align;
  sheet.style.color = next.color;
  sheet.style.setProperty('--cursor', next.cursorColor);
  fit();
};

new ResizeObserver(fit).observe(document.body);
// All fonts first: one that arrived later would blank its symbols and then move them.
Promise.all([...document.fonts].map((font) => font.load())).then(() => {
  fontsLoaded = true;
  fit();
});
