name: Dual Nature of Radiation and Matter
class: 12
examUnits: [Dual nature of matter and radiation]
streams: [JEE, NEET, MHTCET]
topics:
  - key: photoelectric-effect
    name: Photons and the photoelectric effect
    remedy: |-
      Students expect brighter light to give faster electrons, or double the kinetic energy when the frequency doubles. Write $K_{\max} = h\nu - \phi_0$ separately for each case, in electronvolts, and check first that the photon clears the threshold. At a fixed frequency, intensity changes only the number of electrons.
  - key: matter-waves
    name: Matter waves
    remedy: |-
      The common mistake is to compare wavelengths without noting whether the speed, the energy or the accelerating voltage is shared. Start from $\lambda = h/p$ and write $p$ in terms of the shared quantity. Keep $E = hc/\lambda$ for photons; it does not give the kinetic energy of an electron.
note: |-
  ### Photoelectric effect

  One photon gives all its energy to one electron. The **work function** is the least energy that frees an electron from the metal.
  - Below the threshold frequency there is no emission, however bright the light.
  - Above it, emission begins almost instantly.
  - The saturation current is proportional to **intensity** at a fixed frequency.
  - The stopping potential depends on **frequency** and on the metal, not on intensity.

  A graph of stopping potential against frequency is a straight line. Its slope, $h/e$, is the same for every metal, and it meets the frequency axis at the threshold. For quick work use $hc \approx 1240\,\mathrm{eV\,nm}$.

  ### Matter waves

  A particle of momentum $p$ has wavelength $h/p$, whether or not it is charged. At equal kinetic energy the heavier particle has the shorter wavelength. A photon and an electron of equal wavelength have equal momentum but different energies.
formulas:
  - key: photon-energy
    name: Photon energy
    expression: '$$E = h\nu = \frac{hc}{\lambda}$$'
    note: '$\nu$ is the frequency and $\lambda$ the vacuum wavelength; $hc \approx 1240\,\mathrm{eV\,nm}$.'
  - key: photons-per-second
    name: Photons per second
    expression: '$$N = \frac{P}{h\nu}$$'
    note: 'For a monochromatic source of radiated power $P$.'
  - key: photoelectric-equation
    name: Photoelectric equation
    expression: '$$eV_0 = K_{\max} = h\nu - \phi_0$$'
    note: '$V_0$ is the stopping potential and $\phi_0$ the work function. Holds for $h\nu \ge \phi_0$.'
  - key: threshold
    name: Threshold
    expression: '$$\phi_0 = h\nu_0 = \frac{hc}{\lambda_0}$$'
    note: '$\nu_0$ is the lowest frequency and $\lambda_0$ the longest wavelength that cause emission.'
  - key: de-broglie-wavelength
    name: De Broglie wavelength
    expression: '$$\lambda = \frac hp = \frac{h}{\sqrt{2mK}}$$'
    note: 'The second form is non-relativistic. For a charge $q$ accelerated from rest through $V$, $K = qV$.'
  - key: electron-wavelength
    name: Electron wavelength
    expression: '$$\lambda = \frac{1.227}{\sqrt V}\,\mathrm{nm}$$'
    note: 'For a non-relativistic electron accelerated from rest through $V$ volts.'
questions:
  - key: brighter-light
    topic: photoelectric-effect
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Light above the threshold frequency falls on a photocell. If its intensity is doubled at the same frequency, which quantity doubles?
    options:
      - 'The threshold frequency'
      - 'The stopping potential'
      - 'The saturation current'
      - 'The maximum electron speed'
    answer: 'C'
    solution: |-
      Twice as many photons arrive each second, so twice as many electrons leave. Each photon has the same energy as before, so the maximum speed and stopping potential do not change.
  - key: ultraviolet-stopping-potential
    topic: photoelectric-effect
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      Light of wavelength $248\,\mathrm{nm}$ falls on a metal of threshold wavelength $400\,\mathrm{nm}$. Find the stopping potential in volts, to one decimal place. Take $hc = 1240\,\mathrm{eV\,nm}$.
    answer: '1.9'
    solution: |-
      The photon energy is $1240/248 = 5.0\,\mathrm{eV}$ and the work function is $1240/400 = 3.1\,\mathrm{eV}$. So $K_{\max} = 1.9\,\mathrm{eV}$ and $V_0 = 1.9\,\mathrm{V}$. Subtract energies, never wavelengths.
  - key: stopping-potential-graph
    topic: photoelectric-effect
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The graph shows how the stopping potential of a metal varies with the frequency of the light. Taking $h = 4.0 \times 10^{-15}\,\mathrm{eV\,s}$, the value of $V_1$ is

      ![Stopping potential against frequency in units of ten to the fourteen hertz: a straight line leaves the frequency axis at 6 and reaches V1 at 12](../figures/physics-stopping-potential-graph.svg)
    options:
      - '$2.4\,\mathrm{V}$'
      - '$1.2\,\mathrm{V}$'
      - '$4.8\,\mathrm{V}$'
      - '$7.2\,\mathrm{V}$'
    answer: 'A'
    solution: |-
      The threshold is $6 \times 10^{14}\,\mathrm{Hz}$, so $\nu - \nu_0 = 6 \times 10^{14}\,\mathrm{Hz}$ and $eV_1 = h(\nu - \nu_0) = 2.4\,\mathrm{eV}$. Ignoring the work function gives $4.8\,\mathrm{V}$.
  - key: raised-accelerating-voltage
    topic: matter-waves
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      An electron accelerated from rest through $50\,\mathrm{V}$ has de Broglie wavelength $\lambda$. Which accelerating voltage gives a wavelength $\lambda/3$?
    options:
      - '$5.6\,\mathrm{V}$'
      - '$87\,\mathrm{V}$'
      - '$450\,\mathrm{V}$'
      - '$150\,\mathrm{V}$'
    answer: 'C'
    solution: |-
      As $\lambda \propto 1/\sqrt V$, a third of the wavelength needs nine times the voltage, $450\,\mathrm{V}$. Leaving out the square root gives $150\,\mathrm{V}$.
  - key: deuteron-and-alpha
    topic: matter-waves
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A deuteron (mass $2m$, charge $e$) and an alpha particle (mass $4m$, charge $2e$) move in circles of equal radius in the same uniform magnetic field. The ratio $\lambda_d : \lambda_\alpha$ of their de Broglie wavelengths is
    options:
      - '$\sqrt2 : 1$'
      - '$1 : 2$'
      - '$1 : 1$'
      - '$2 : 1$'
    answer: 'D'
    solution: |-
      In a magnetic field $p = qBr$, so $\lambda = h/(qBr) \propto 1/q$ and the ratio is $2 : 1$. Their speeds are equal, but their momenta are not.
  - key: photocell-efficiency
    topic: photoelectric-effect
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A $6\,\mathrm{mW}$ beam of $3\,\mathrm{eV}$ photons falls on a photocell. One photon in every 250 ejects an electron. The saturation current is
    options:
      - '$24\,\mathrm{\mu A}$'
      - '$8\,\mathrm{\mu A}$'
      - '$72\,\mathrm{\mu A}$'
      - '$2\,\mathrm{mA}$'
    answer: 'B'
    solution: |-
      Each photon carries $3e$ joules, so $0.006/(3e)$ photons arrive each second. If every one ejected a charge $e$, the current would be $2\,\mathrm{mA}$. Dividing by 250 gives $8\,\mathrm{\mu A}$.
  - key: two-photoelectron-speeds
    topic: photoelectric-effect
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      When the wavelength falling on a metal is changed from $400\,\mathrm{nm}$ to $200\,\mathrm{nm}$, the maximum speed of the photoelectrons doubles. The threshold wavelength of the metal is
    options:
      - '$800\,\mathrm{nm}$'
      - '$1200\,\mathrm{nm}$'
      - '$467\,\mathrm{nm}$'
      - '$600\,\mathrm{nm}$'
    answer: 'D'
    solution: |-
      Doubling the speed makes the kinetic energy four times as large. If the first photon has energy $E$, then $2E - \phi_0 = 4(E - \phi_0)$, so $\phi_0 = 2E/3$. The threshold wavelength is $400 \times 3/2 = 600\,\mathrm{nm}$.
  - key: accelerated-photoelectrons
    topic: matter-waves
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Photons of energy $6.5\,\mathrm{eV}$ eject electrons with all kinetic energies from zero to a maximum. After the electrons are accelerated through $5\,\mathrm{V}$, their longest de Broglie wavelength is $4/3$ of their shortest. With a new source and the same voltage, the ratio becomes $5/3$. The energy of the new photons is
    options:
      - '$8.9\,\mathrm{eV}$'
      - '$11.5\,\mathrm{eV}$'
      - '$10.2\,\mathrm{eV}$'
      - '$8.2\,\mathrm{eV}$'
    answer: 'B'
    solution: |-
      In electronvolts the final energies run from 5 to $5 + K_{\max}$. Since $\lambda \propto 1/\sqrt K$, the squared ratio is $1 + K_{\max}/5$.

      So $K_{\max} = 35/9\,\mathrm{eV}$ at first and $80/9\,\mathrm{eV}$ afterwards, a rise of $5\,\mathrm{eV}$. The work function is unchanged, so the photon energy also rises by $5\,\mathrm{eV}$, to $11.5\,\mathrm{eV}$. Failing to square the ratios gives $8.2\,\mathrm{eV}$.
