name: Wave Optics
class: 12
examUnits: [Optics]
streams: [JEE, NEET, MHTCET]
topics:
  - key: interference
    name: Wavefronts and interference
    remedy: |-
      Students add the intensities of coherent waves, or confuse path difference with phase difference. Convert with $\phi = 2\pi\Delta/\lambda$, add amplitudes and square at the end. Use the wavelength in the medium, and count an extra path $(n - 1)t$ for a thin sheet.
  - key: diffraction
    name: Diffraction
    remedy: |-
      The condition $a\sin\theta = m\lambda$ looks like the double-slit condition for maxima, but for a single slit it gives minima. Label the slit width $a$ and the slit separation $d$ before you start. Remember that the central maximum is twice as wide as the others.
  - key: polarisation
    name: Polarisation
    remedy: |-
      Students apply Malus's law to unpolarised light, or measure every angle from the first polaroid. Halve the intensity at the first sheet, then use the angle between each sheet and the one just before it. Brewster's law uses the tangent, whereas the critical angle uses the sine.
note: |-
  ### Wavefronts

  A wavefront is a surface of constant phase, and rays are normal to it. By Huygens' principle each of its points sends out secondary wavelets, whose envelope is the next wavefront.

  ### Interference

  A steady pattern needs **coherent** sources. In Young's experiment the path difference at height $y$ is $yd/D$.
  - Bright fringes: a whole number of wavelengths.
  - Dark fringes: an odd number of half wavelengths.
  - Immersion in a liquid divides the fringe width by $n$.
  - A thin sheet over one slit moves the pattern towards that slit and leaves the fringe width unchanged.

  ### Diffraction

  A single slit gives a central maximum **twice** as wide as the others and far brighter. A narrower slit spreads the light more.

  ### Polarisation

  Only transverse waves can be polarised. An ideal polaroid passes half of unpolarised light. At Brewster's angle the reflected light is fully polarised, and the reflected and refracted rays are perpendicular.
formulas:
  - key: resultant-intensity
    name: Resultant intensity
    expression: '$$I = I_1 + I_2 + 2\sqrt{I_1I_2}\cos\phi$$'
    note: 'For coherent waves with phase difference $\phi = 2\pi\Delta/\lambda$, where $\Delta$ is the path difference.'
  - key: fringe-width
    name: Fringe width
    expression: '$$\beta = \frac{\lambda D}{d}$$'
    note: '$d$ is the slit separation and $D \gg d$ the distance to the screen.'
  - key: shift-due-to-a-sheet
    name: Shift due to a sheet
    expression: '$$\Delta y = \frac{(n - 1)tD}{d}$$'
    note: 'A sheet of thickness $t$ and index $n$ covers one slit; the pattern moves towards that slit.'
  - key: single-slit-minima
    name: Single-slit minima
    expression: '$$a\sin\theta = m\lambda$$'
    note: '$a$ is the slit width and $m = \pm1, \pm2, \dots$ The central maximum has width $2\lambda D/a$ at small angles.'
  - key: maluss-law
    name: Malus's law
    expression: '$$I = I_0\cos^2\theta$$'
    note: '$I_0$ is the intensity of plane-polarised light and $\theta$ the angle between its field and the pass axis.'
  - key: brewsters-law
    name: Brewster's law
    expression: '$$\tan i_B = n$$'
    note: '$n$ is the index of the reflecting medium relative to the medium of incidence.'
questions:
  - key: line-source-wavefront
    topic: interference
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      In a uniform medium, the wavefronts close to a long, thin, straight source are
    options:
      - 'cylindrical'
      - 'plane'
      - 'paraboloidal'
      - 'spherical'
    answer: 'A'
    solution: |-
      Points of equal phase are equally far from the line, so they lie on a cylinder around it. Spherical wavefronts come from a point source.
  - key: fringes-under-water
    topic: interference
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A double-slit arrangement in air gives fringes $1.2\,\mathrm{mm}$ wide. The slit separation is halved and the whole arrangement is immersed in water ($n = 4/3$). The fringe width becomes
    options:
      - '$3.2\,\mathrm{mm}$'
      - '$1.8\,\mathrm{mm}$'
      - '$0.45\,\mathrm{mm}$'
      - '$2.4\,\mathrm{mm}$'
    answer: 'B'
    solution: |-
      In $\beta = \lambda D/d$, halving $d$ doubles the width and the water multiplies $\lambda$ by $3/4$. So $\beta = 1.2 \times 2 \times 3/4 = 1.8\,\mathrm{mm}$. Multiplying the wavelength by $n$ gives $3.2\,\mathrm{mm}$.
  - key: central-maximum-width
    topic: diffraction
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      Light of wavelength $640\,\mathrm{nm}$ falls normally on a slit $0.32\,\mathrm{mm}$ wide. Find the width of the central maximum, in millimetres, on a screen $1.5\,\mathrm{m}$ away.
    answer: '6'
    solution: |-
      The first minima are at $\theta = \lambda/a = 2 \times 10^{-3}\,\mathrm{rad}$, which is $3\,\mathrm{mm}$ on either side of the centre. The central maximum spans both sides, so it is $6\,\mathrm{mm}$ wide.
  - key: polarised-reflection
    topic: polarisation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Unpolarised light strikes a glass plate at an angle of incidence of $58^\circ$, and the reflected light is completely plane polarised. The refracted ray is deviated from the incident direction by
    options:
      - '$90^\circ$'
      - '$64^\circ$'
      - '$26^\circ$'
      - '$32^\circ$'
    answer: 'C'
    solution: |-
      At Brewster's angle $i + r = 90^\circ$, so $r = 32^\circ$. The deviation is $i - r = 26^\circ$; $32^\circ$ is the angle of refraction itself.
  - key: three-polaroids
    topic: polarisation
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Unpolarised light of intensity $I_0$ passes through three ideal polaroids in turn. Their pass axes make $0^\circ$, $30^\circ$ and $75^\circ$ with the vertical, measured in the same sense. The emerging intensity is
    options:
      - '$3I_0/32$'
      - '$3I_0/8$'
      - '$I_0/16$'
      - '$3I_0/16$'
    answer: 'D'
    solution: |-
      The first sheet passes $I_0/2$. The next two turn the polarisation by $30^\circ$ and $45^\circ$, so $I = \frac{I_0}{2}\cdot\frac34\cdot\frac12 = \frac{3I_0}{16}$. Forgetting the first halving gives $3I_0/8$.
  - key: unequal-slit-intensity
    topic: interference
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Two coherent, in-phase slits separately give intensities $I$ and $9I$ on a screen. With both open, the intensity where the path difference is $\lambda/3$ is
    options:
      - '$7I$'
      - '$4I$'
      - '$10I$'
      - '$13I$'
    answer: 'A'
    solution: |-
      The phase difference is $2\pi/3$, whose cosine is $-1/2$. The intensity is $I + 9I + 2(3I)(-1/2) = 7I$. Taking the phase difference as $\pi/3$ gives $13I$.
  - key: overlapping-diffraction-patterns
    topic: diffraction
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A slit is lit normally by red light of wavelength $700\,\mathrm{nm}$ and by light of wavelength $\lambda$. On a screen $2\,\mathrm{m}$ away, the second red minimum falls on the second secondary maximum of the other light, $7\,\mathrm{mm}$ from the centre. Taking secondary maxima to lie midway between minima, $\lambda$ and the slit width are
    options:
      - '$560\,\mathrm{nm}$ and $0.2\,\mathrm{mm}$'
      - '$525\,\mathrm{nm}$ and $0.3\,\mathrm{mm}$'
      - '$933\,\mathrm{nm}$ and $0.4\,\mathrm{mm}$'
      - '$560\,\mathrm{nm}$ and $0.4\,\mathrm{mm}$'
    answer: 'D'
    solution: |-
      At the second red minimum $a\sin\theta = 1400\,\mathrm{nm}$. With $\sin\theta \approx 3.5 \times 10^{-3}$, $a = 0.4\,\mathrm{mm}$. The second secondary maximum has $a\sin\theta = 2.5\lambda$, so $\lambda = 560\,\mathrm{nm}$. Using the double-slit conditions instead gives $525\,\mathrm{nm}$.
  - key: absorbing-sheet-on-slit
    topic: interference
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      In a double-slit experiment with identical slits and light of wavelength $600\,\mathrm{nm}$, the intensity at the centre of the screen is $I_0$. One slit is then covered by a film of refractive index $1.4$ that transmits a quarter of the intensity falling on it. The intensity at the same point becomes $3I_0/16$. The least possible thickness of the film is
    options:
      - '$250\,\mathrm{nm}$'
      - '$143\,\mathrm{nm}$'
      - '$500\,\mathrm{nm}$'
      - '$750\,\mathrm{nm}$'
    answer: 'C'
    solution: |-
      Each slit alone gives $I = I_0/4$, and the covered one now gives $I/4$. The new intensity is $3I/4$, so $1 + \frac14 + \cos\phi = \frac34$ and $\cos\phi = -\frac12$.

      The least phase difference is $2\pi/3$, a path difference of $\lambda/3 = 200\,\mathrm{nm}$. Then $(n - 1)t = 200\,\mathrm{nm}$ gives $t = 500\,\mathrm{nm}$. Using $nt$ for the extra path gives $143\,\mathrm{nm}$.
