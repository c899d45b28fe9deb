/** Runs in the page. Its camera then sees "RX-1" in Code 128. */
export function showLabelToCamera() {
  const widths = ['211214', '231131', '331121', '122132', '123221', '111422', '2331112'].join('');
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 200 });
    const pen = canvas.getContext('2d');
    setInterval(() => {
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, 400, 200);
      pen.fillStyle = 'black';
      for (let index = 0, x = 80; index < widths.length; x += 3 * widths[index++])
        if (index % 2 === 0) pen.fillRect(x, 50, 3 * widths[index], 100);
    }, 100);
    return canvas.captureStream();
  };
}
