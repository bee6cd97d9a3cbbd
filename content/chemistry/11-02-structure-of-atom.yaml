name: Structure of Atom
class: 11
examUnits: [Atomic structure]
streams: [JEE, NEET, MHTCET]
topics:
  - key: bohr-model
    name: Radiation, spectra and the Bohr model
    remedy: |-
      The usual slip is to drop the nuclear charge for ions such as $\ce{He+}$. Write energy as proportional to $Z^2/n^2$ and radius to $n^2/Z$ before taking any ratio. The longest wavelength belongs to the smallest energy gap.
  - key: quantum-model
    name: Orbitals and the quantum model
    remedy: |-
      Students mix up radial and angular nodes, and remove $3d$ electrons before $4s$ when forming cations. Write $n$ and $l$ first: there are $l$ angular and $n-l-1$ radial nodes. For an ion, write the neutral atom and remove electrons from the highest $n$.
note: |-
  ### Light and spectra

  A photon carries energy $h\nu$. In the photoelectric effect, **frequency** fixes the maximum kinetic energy of the electrons and **intensity** fixes their number. Hydrogen lines ending at $n = 1$ form the Lyman series (ultraviolet), at $n = 2$ the Balmer series (mainly visible) and at $n = 3$ the Paschen series (infrared).

  ### Bohr model

  It holds only for one-electron species. Energy varies as $-Z^2/n^2$, radius as $n^2/Z$ and speed as $Z/n$.

  ### Quantum numbers

  - $n$ gives the shell, which has $n^2$ orbitals.
  - $l$ runs from 0 to $n-1$ and gives the shape.
  - $m_l$ runs from $-l$ to $+l$ and gives the orientation.
  - $m_s$ is $+\frac12$ or $-\frac12$.

  ### Filling orbitals

  Lower $n+l$ fills first; for a tie, lower $n$. An orbital holds two electrons of opposite spin (**Pauli**), and degenerate orbitals fill singly first (**Hund**). Chromium is $3d^5 4s^1$ and copper $3d^{10}4s^1$. In hydrogen itself, orbital energy depends on $n$ alone.
formulas:
  - key: photon-energy
    name: Photon energy
    expression: '$$E = h\nu = \frac{hc}{\lambda}$$'
    note: '$\nu$ is frequency and $\lambda$ wavelength; $hc \approx 1240\,\mathrm{eV\,nm}$.'
  - key: bohr-energy
    name: Bohr energy
    expression: '$$E_n = -13.6\,\frac{Z^2}{n^2}\,\mathrm{eV}$$'
    note: 'For level $n$ of a one-electron species of atomic number $Z$.'
  - key: bohr-radius
    name: Bohr radius
    expression: '$$r_n = 52.9\,\frac{n^2}{Z}\,\mathrm{pm}$$'
    note: 'Radius of orbit $n$ in a one-electron species of atomic number $Z$.'
  - key: rydberg-equation
    name: Rydberg equation
    expression: '$$\frac1\lambda = RZ^2\left(\frac1{n_1^2}-\frac1{n_2^2}\right)$$'
    note: '$R = 1.097\times10^7\,\mathrm{m^{-1}}$ and $n_2 > n_1$; one-electron species only.'
  - key: de-broglie-wavelength
    name: De Broglie wavelength
    expression: '$$\lambda = \frac{h}{mv} = \frac{h}{\sqrt{2mK}}$$'
    note: 'For a particle of mass $m$, speed $v$ and kinetic energy $K$, moving much slower than light.'
  - key: uncertainty-principle
    name: Uncertainty principle
    expression: '$$\Delta x\,\Delta p \ge \frac{h}{4\pi}$$'
    note: '$\Delta x$ and $\Delta p$ are the uncertainties in position and momentum along the same axis.'
  - key: radial-nodes
    name: Radial nodes
    expression: '$$N_{\text{radial}} = n - l - 1$$'
    note: 'An orbital with quantum numbers $n$ and $l$ also has $l$ angular nodes, making $n-1$ in all.'
questions:
  - key: orbitals-in-a-subshell
    topic: quantum-model
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      How many orbitals are there in the subshell with $n = 5$ and $l = 3$?
    options:
      - '5'
      - '7'
      - '14'
      - '25'
    answer: 'B'
    solution: |-
      A subshell has $2l+1 = 7$ orbitals. It holds 14 electrons, and 25 is the number of orbitals in the whole shell.
  - key: beryllium-ion-orbit
    topic: bohr-model
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The first Bohr orbit of hydrogen has radius $a_0$. What is the radius of the third orbit of $\ce{Be^3+}$?
    options:
      - '$3a_0/4$'
      - '$9a_0/16$'
      - '$3a_0$'
      - '$9a_0/4$'
    answer: 'D'
    solution: |-
      $r = a_0n^2/Z$ with $n = 3$ and $Z = 4$ gives $9a_0/4$. Using the ionic charge, 3, in place of $Z$ gives $3a_0$.
  - key: photoelectron-energy
    topic: bohr-model
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Light of wavelength 248 nm falls on a metal whose threshold wavelength is 620 nm. What is the maximum kinetic energy of the photoelectrons? Take $hc = 1240\,\mathrm{eV\,nm}$.
    options:
      - '5.0 eV'
      - '3.0 eV'
      - '3.3 eV'
      - '7.0 eV'
    answer: 'B'
    solution: |-
      The photon has $1240/248 = 5.0$ eV and the work function is $1240/620 = 2.0$ eV, leaving 3.0 eV. Subtracting the wavelengths first gives the wrong value 3.3 eV.
  - key: orbital-from-nodes
    topic: quantum-model
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which orbital has two radial nodes and two angular nodes?
    options:
      - '$5d$'
      - '$4p$'
      - '$4d$'
      - '$5f$'
    answer: 'A'
    solution: |-
      Two angular nodes mean $l = 2$. Then $n - l - 1 = 2$ gives $n = 5$, so it is $5d$.
  - key: atom-from-subshell-count
    topic: quantum-model
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      A ground-state atom has exactly 13 electrons for which $n + l = 5$. How many of its electrons have $l = 1$?
    answer: '15'
    solution: |-
      The subshells with $n + l = 5$ fill in the order $3d$, $4p$, $5s$. Thirteen electrons give $3d^{10}\,4p^3$, so the atom is arsenic. Its $p$ electrons are $2p^6$, $3p^6$ and $4p^3$, making 15.
  - key: spectral-line-ratio
    topic: bohr-model
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The shortest wavelength in the Lyman series of hydrogen is $\lambda$. What is the wavelength emitted when the electron of $\ce{He+}$ falls from $n = 3$ to $n = 2$?
    options:
      - '$5\lambda/9$'
      - '$36\lambda/5$'
      - '$9\lambda/5$'
      - '$18\lambda/5$'
    answer: 'C'
    solution: |-
      The Lyman limit gives $1/\lambda = R$. For $\ce{He+}$, $1/\lambda' = 4R(\frac14-\frac19) = 5R/9$, so $\lambda' = 9\lambda/5$. Leaving out $Z^2$ gives $36\lambda/5$.
  - key: wavelength-from-potential-energy
    topic: quantum-model
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      The electron in a $\ce{Li^2+}$ ion has a potential energy of $-6.8$ eV in the Bohr model. What is its de Broglie wavelength? (The ground state of hydrogen has energy $-13.6$ eV and radius $a_0$.)
    options:
      - '$4\pi a_0$'
      - '$24\pi a_0$'
      - '$2\pi a_0$'
      - '$12\pi a_0$'
    answer: 'A'
    solution: |-
      Total energy is half the potential energy: $-3.4 = -13.6\times9/n^2$, so $n = 6$. The radius is $36a_0/3 = 12a_0$. The orbit holds $n$ wavelengths, so $\lambda = 2\pi\times12a_0/6 = 4\pi a_0$. The value $24\pi a_0$ is the whole circumference.
  - key: unknown-ion-spectrum
    topic: bohr-model
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Identical one-electron ions, all excited to the same level, emit six spectral lines in all as they return to the ground state. The least energetic photon has 2.64 eV. The most energetic photon ionises a ground-state hydrogen atom (ionisation energy 13.6 eV). What is the de Broglie wavelength of the ejected electron? For an electron of kinetic energy $K$ eV, $\lambda = 1227/\sqrt K$ pm.
    options:
      - '235 pm'
      - '192 pm'
      - '172 pm'
      - '201 pm'
    answer: 'D'
    solution: |-
      Six lines mean $n(n-1)/2 = 6$, so $n = 4$. The smallest gap is $4\to3$: $13.6Z^2\times\frac7{144} = 2.64$ gives $Z = 2$.

      The largest is $4\to1$: $54.4\times\frac{15}{16} = 51.0$ eV. Then $K = 51.0 - 13.6 = 37.4$ eV and $\lambda = 1227/6.116 \approx 201$ pm. Forgetting the ionisation energy gives 172 pm.
