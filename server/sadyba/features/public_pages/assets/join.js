// The server sends the same page for every code, so the code comes from the page's address.
const code = location.pathname.split('/').pop();
document.getElementById('open-app').search = new URLSearchParams({ code }).toString();
